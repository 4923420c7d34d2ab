import { useFacts } from '../api/memory';
import { FactCard } from '../components/memory/FactCard';
import { FactSheet } from '../components/memory/FactSheet';
import { ForgetDialog } from '../components/memory/ForgetDialog';
import { Button, EmptyState, Page, QueryView, StaleNotice, Text } from '../components/ui';
import { useOverlay } from '../hooks/useOverlay';
import { LIMITS, type Fact } from '../lib/shared';

export function MemoryScreen() {
  const query = useFacts();
  const editor = useOverlay<Fact | null>();
  const removal = useOverlay<Fact>();
  const add = { label: 'Add a fact', onPress: () => editor.open(null) };

  return (
    <Page onRefresh={query.refetch} testID="memory-screen">
      <StaleNotice query={query} />
      <QueryView query={query}>
        {(facts) =>
          facts.length === 0 ? (
            <EmptyState
              icon="bulb-outline"
              title="Nothing remembered yet"
              hint="Memory fills from chat. Say something like “I prefer mornings”, and Brolly keeps it in mind when it suggests times."
              action={add}
            />
          ) : (
            <>
              <Text color="supporting">Brolly keeps these in mind when you chat.</Text>
              <Button compact icon="add" {...add} />
              {facts.map((fact) => (
                <FactCard key={fact.id} fact={fact} onEdit={editor.open} onDelete={removal.open} />
              ))}
              <Text variant="caption" color="supporting" center>
                {facts.length} of {LIMITS.facts} facts. At the limit, the oldest from chat makes room.
              </Text>
            </>
          )
        }
      </QueryView>
      {editor.props && <FactSheet key={editor.key} {...editor.props} />}
      {removal.props && <ForgetDialog key={removal.key} {...removal.props} />}
    </Page>
  );
}
