import { t } from '@/content/maths/kit';
import type { Misconception } from '@/content/maths/kit';

export const countsHiddenCubes: Misconception = {
  id: 'counts-hidden-cubes',
  name: t`把挡住的也数上 | Counts hidden cubes in a view`,
  errorType: 'concept',
  ask: t`站在眼睛的位置，每个小正方体你都看得见吗？ | From where the eye is, can you really see every cube?`,
  habit: t`孩子数的是小正方体的总数。从一个方向看，被挡住的不能算。 | Your child counts all the cubes. From one side, those hidden behind others do not show.`,
};

export const mirrorsView: Misconception = {
  id: 'mirrors-view',
  name: t`左右看反 | Swaps left and right in a view`,
  errorType: 'concept',
  ask: t`想象你站到那边，伸出左手。靠近左手的那列是什么样的？ | Imagine standing there and holding out your left hand. What is the column on that side like?`,
  habit: t`孩子看出了形状，却把左右弄反了。左右要按观察的人来定。 | Your child finds the shape but flips it. Left and right are those of the person looking.`,
};

export const viewsWrongSide: Misconception = {
  id: 'views-wrong-side',
  name: t`观察方向弄错 | Looks from the wrong side`,
  errorType: 'misread',
  ask: t`想象你真的站到那里。哪些面正对着你？ | Imagine really standing there. Which faces look straight at you?`,
  habit: t`孩子把不同方向看到的图形弄混了。要先确定站在哪里，再看正对着的面。 | Your child mixes up the views. Settle where you stand first, then look at the faces towards you.`,
};

export const trustsOneView: Misconception = {
  id: 'trusts-one-view',
  name: t`只凭一个方向判断 | Judges by one view`,
  errorType: 'method',
  ask: t`不同的物体，从同一个方向看可能一样。换个方向再比比，会怎样？ | Different objects can look alike from one side. What happens when you compare from another?`,
  habit: t`孩子看到一个方向对得上就下结论。每个方向都要核对。 | Your child decides as soon as one view fits. Every view has to be checked.`,
};

export const neighbourAsOpposite: Misconception = {
  id: 'neighbour-as-opposite',
  name: t`相邻面当相对面 | Takes a neighbouring face as opposite`,
  errorType: 'concept',
  ask: t`在脑子里折一折。你找的这两个面，会不会碰在一起？ | Fold it in your head. Would the faces you paired end up touching?`,
  habit: t`孩子把折起来会挨着的面当成了相对的面。相对的面在展开图上隔着一个面。 | Your child pairs faces that touch once folded. On a net, opposite faces have one face between them.`,
};
