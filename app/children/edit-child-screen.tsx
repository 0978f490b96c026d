import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ConfirmSheet } from '@/components/ui/sheet';
import { ErrorCallout, IconTile } from '@/components/ui/tinted';
import { UnsavedGuard } from '@/components/ui/unsaved-guard';
import { gradeText } from '@/lib/school-year';
import { ChildFields } from './child-fields';
import { useChildEditor } from './use-child-editor';

export function EditChildScreen({ route }: ScreenProps<'EditChild'>) {
  const { t } = useTranslation();
  const { editions, editor, isBusy, error } = useChildEditor(route.params.childId);
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Screen
      header={<Header title={t('children.editTitle')} />}
      footer={
        editor && (
          <>
            {!isDeleting && <ErrorCallout error={error} />}
            <Button label={t('common.save')} disabled={!editor.canSave} busy={isBusy} onPress={editor.save} />
          </>
        )
      }
    >
      <QueryView query={editions} skeleton={['row', 'row', 'hero', 'row']}>
        {(books) =>
          editor && (
            <>
              {editor.nextTerm && (
                <Card>
                  <ListRow
                    leading={<IconTile icon="trending-up" tone="success" />}
                    title={t('children.nextTerm', {
                      grade: gradeText(editor.nextTerm.grade),
                      term: t(`common.term.${editor.nextTerm.term}`),
                    })}
                    detail={t('children.nextTermDetail')}
                    onPress={editor.moveUp}
                  />
                </Card>
              )}
              <ChildFields draft={editor.draft} editions={books} showsErrors onChange={editor.setDraft} />
              <Card className="mt-2">
                <ListRow
                  leading={<IconTile icon="delete-outline" tone="error" />}
                  title={t('children.delete')}
                  onPress={() => setIsDeleting(true)}
                />
              </Card>
              {isDeleting && (
                <ConfirmSheet
                  title={t('children.deleteTitle', { nickname: editor.nickname })}
                  text={t('children.deleteDetail')}
                  confirm={{
                    label: t('children.deleteConfirm'),
                    variant: 'danger',
                    busy: isBusy,
                    onPress: editor.remove,
                  }}
                  error={error}
                  onClose={() => setIsDeleting(false)}
                />
              )}
              {editor.canSave && !isBusy && <UnsavedGuard />}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
