import { defineStrings } from './define-strings';

export const privacy = defineStrings({
  en: {
    title: 'Children’s privacy',
    forChildren:
      'I’m an AI, and your parents can read our lessons. You never need to tell me your real name, your school or where you live.',
    fact: '{{name}}: {{value}}',
    kept: {
      title: 'What we keep, and why',
      text: 'Your phone number or e-mail, to sign you in, with your settings and subscription.\nYour child’s nickname, grade and books; their lessons, dialogues, answers, scores and minutes; and paper photos with their reports. We use these only to teach them and to show you how they are doing, and keep them until you delete them.',
    },
    shared: {
      title: 'Who else sees it',
      text: 'What your child says in a lesson goes to an AI service, with their nickname, mobile numbers and e-mail addresses taken out. Paper photos may go there too, so cover the name first.\nRecordings go to a speech service to be turned into text. We keep only the text.\nIf you or your child report a reply, the people who run Thinkling can read that part of the conversation.',
    },
    never: {
      title: 'What we never do',
      text: 'No adverts, no tracking and no selling of data. The camera and microphone work only when you or your child press their buttons.',
    },
    care: {
      title: 'If your child seems at risk',
      text: 'When a child speaks of harm or danger, Miss Xiang asks them to tell a grown-up they trust, and puts their words at the top of the parent area. She can miss things, and is not an emergency service.',
    },
    phone: {
      title: 'On this phone',
      text: 'Pages you have opened are saved here to work offline, and are removed when you sign out. Quiz answers stay until they have been sent.',
    },
    choices: {
      title: 'Your choices',
      text: 'We keep nothing about a child until their guardian agrees. In the parent area you can read every conversation, correct a profile and export your family’s records.\nTo withdraw your consent, delete the child’s profile or the whole account. You can also delete a single report. The records and photos go at once.',
    },
  },
  zh: {
    title: '儿童隐私说明',
    forChildren: '我是 AI，爸爸妈妈能看到我们上课说的话。你不用告诉我真实姓名、学校和住址。',
    fact: '{{name}}：{{value}}',
    kept: {
      title: '保存什么，为什么保存',
      text: '您的手机号或邮箱（用于登录），以及您的设置和会员状态。\n孩子的昵称、年级和课本，上课与对话记录、作答、成绩和学习时长，试卷照片及诊断报告。这些信息只用于辅导孩子、向您展示学习情况，保存到您删除为止。',
    },
    shared: {
      title: '还有谁会看到',
      text: '孩子在课上说的话，会去掉昵称、手机号和邮箱后发送给 AI 服务。试卷照片也可能发送给它，拍照前请遮住姓名。\n录音会发送给语音服务转成文字，我们只保存文字。\n您或孩子反馈某条回复后，想想学的运营人员可以查看那一段对话。',
    },
    never: {
      title: '我们不会做的事',
      text: '不放广告，不做追踪，不出售数据。相机和麦克风只在您或孩子按下按钮时才会使用。',
    },
    care: {
      title: '如果孩子可能有危险',
      text: '孩子提到伤害或危险时，想想老师会请孩子告诉信任的大人，并把这句话放在家长中心的最上方。她可能有遗漏，不能代替紧急求助。',
    },
    phone: {
      title: '这台手机上有什么',
      text: '打开过的页面会存在本机，方便离线查看，退出登录时即清除。小测答案会保留到上传成功为止。',
    },
    choices: {
      title: '您的权利',
      text: '监护人同意之前，我们不保存孩子的任何信息。您可以在家长中心查看每一段对话、更正资料、导出全家的记录。\n如需撤回同意，删除孩子的档案或注销账号即可；也可以只删除某一份报告。相关记录和照片会立即删除。',
    },
  },
});
