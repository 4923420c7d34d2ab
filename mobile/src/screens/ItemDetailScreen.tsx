import { useQuery } from '@tanstack/react-query';
import { errorCode } from '../api/client';
import { itemQuery } from '../api/item';
import { Conditions } from '../components/item/Conditions';
import { Dates } from '../components/item/Dates';
import { OpenSheet } from '../components/item/OpenSheet';
import { People } from '../components/item/People';
import { Summary } from '../components/item/Summary';
import { Button, Columns, EmptyState, Notice, Page, QueryView, StaleNotice } from '../components/ui';
import { useItemEditor, type ItemEditor } from '../hooks/useItemEditor';
import type { ItemDetail } from '../lib/shared';
import type { ScreenProps } from '../navigation/routes';

function Sections({ detail, editor }: { detail: ItemDetail; editor: ItemEditor }) {
  const ownEditor = detail.readOnly ? null : editor;
  return (
    <>
      {detail.readOnly && (
        <Notice
          tone="info"
          icon="lock-closed-outline"
          text={`Only ${detail.ownerName} can change this event.`}
        />
      )}
      <Summary detail={detail}>
        {detail.readOnly ? (
          <Button
            compact
            variant="danger"
            icon="exit-outline"
            label="Leave"
            onPress={() => editor.open({ name: 'leave' })}
          />
        ) : (
          <Columns>
            <Button
              compact
              icon="create-outline"
              label="Edit"
              onPress={() => editor.open({ name: 'edit' })}
            />
            <Button
              compact
              variant="danger"
              icon="trash-outline"
              label="Delete"
              onPress={() => editor.open({ name: 'delete' })}
            />
          </Columns>
        )}
      </Summary>
      <Conditions detail={detail} editor={ownEditor} />
      <Dates detail={detail} editor={ownEditor} />
      <People detail={detail} editor={ownEditor} />
    </>
  );
}

export function ItemDetailScreen(screen: ScreenProps<'ItemDetail'>) {
  const { itemId, originalStart } = screen.route.params;
  const query = useQuery(itemQuery(itemId, originalStart));
  const editor = useItemEditor(screen, query.data);
  const isGone = errorCode(query.error) === 'not_found';

  return (
    <>
      <Page onRefresh={query.refetch} testID="item-detail">
        {isGone && !editor.sheet?.thenGoBack ? (
          <EmptyState
            icon="calendar-clear-outline"
            title="This is no longer on your calendar"
            hint="It was deleted, or is no longer shared with you."
            action={{ label: 'Go back', onPress: () => screen.navigation.goBack() }}
          />
        ) : (
          <>
            {!isGone && <StaleNotice query={query} />}
            <QueryView query={query}>{(detail) => <Sections detail={detail} editor={editor} />}</QueryView>
          </>
        )}
      </Page>
      <OpenSheet key={editor.sheet?.serial} editor={editor} />
    </>
  );
}
