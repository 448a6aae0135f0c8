import { type ReactElement, useMemo, useState } from 'react';
import { ControllerActions } from '@/components/controller/ControllerActions';
import { ControllerSummary } from '@/components/controller/ControllerSummary';
import { PortCard } from '@/components/controller/PortCard';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { List } from '@/components/Scroller';
import { SectionHeader } from '@/components/Section';
import { Waiting } from '@/components/status/Waiting';
import { BarText } from '@/components/Text';
import { useIsCramped } from '@/hooks/useIsCramped';
import { useSupport } from '@/hooks/useLink';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useItems } from '@/hooks/useVisibleItems';
import { useVisit } from '@/hooks/useVisit';
import type { ScreenProps } from '@/navigation/routes';
import { problemsOf } from '@/services/session/problems';
import { itemsOf, namesOnController } from '@/services/session/ShowLoader';
import { visitController } from '@/services/session/visits';
import { findController } from '@/services/wiring/channels';
import { problemsOnPort } from '@/services/wiring/checks';
import { PORT_KIND_NAMES, portKey } from '@/services/wiring/labels';
import { whyNoUpload } from '@/services/wiring/outputs';
import { type Port, portsOf } from '@/services/wiring/ports';
import type { PortKind } from '@/types/show';
import { groupBy } from '@/utils/collections';
import { DesktopError } from '@/utils/failure';

const KIND_ICONS: Record<PortKind, IconName> = {
  pixel: 'git-commit-outline',
  serial: 'options-outline',
  panel: 'grid-outline',
  virtualMatrix: 'tv-outline',
};

type Row = { key: string } & (
  { type: 'heading'; kind: PortKind; note: string } | { type: 'used' | 'unused'; port: Port }
);

function rowsOf(ports: Port[], folded: PortKind[]): Row[] {
  return [...groupBy(ports, ({ kind }) => kind)].flatMap(([kind, ofKind]) => {
    const rows = ofKind.map((port): Row => ({
      key: portKey(port),
      type: port.models.length > 0 ? 'used' : 'unused',
      port,
    }));
    const note = `${rows.filter(({ type }) => type === 'used').length} of ${rows.length} in use`;
    return [{ key: kind, type: 'heading', kind, note }, ...(folded.includes(kind) ? [] : rows)];
  });
}

export function ControllerScreen({ navigation, route }: ScreenProps<'Controller'>): ReactElement {
  const { name, port: wantedPort } = route.params;
  const snapshot = useSnapshot();
  const refresh = useVisit(visitController, name);
  const canEdit = useSupport() === 'full';
  const isCramped = useIsCramped();
  const [folded, setFolded] = useState<PortKind[]>([]);
  const { show, failures, hasControllers } = snapshot;
  const controller = findController(show, name);
  useItems(itemsOf('model', namesOnController(show, name)));
  const rows = useMemo(
    () => (controller ? rowsOf(portsOf(show, controller), folded) : []),
    [show, controller, folded],
  );
  const [firstRow] = useState(() => rows.findIndex(({ key }) => key === wantedPort));
  const frame = { title: name, onBack: navigation.goBack, refresh };

  if (!controller) {
    return (
      <Screen {...frame}>
        <Waiting
          what={name}
          failure={hasControllers && new DesktopError({ kind: 'missing', name })}
        />
      </Screen>
    );
  }

  const problems = problemsOf(snapshot, controller);
  const hasWiring = show.portMaps.has(name);
  const toggle = (kind: PortKind): void =>
    setFolded(folded.includes(kind) ? folded.filter((each) => each !== kind) : [...folded, kind]);
  const actions = (
    <ControllerActions
      controller={controller}
      obstacle={whyNoUpload(show.controllers, controller)}
      hasWiring={hasWiring}
    />
  );
  return (
    <Screen {...frame} footer={!isCramped && actions}>
      <List
        refresh={refresh}
        data={rows}
        initialScrollIndex={firstRow > 1 ? firstRow : undefined}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <SectionHeader
              title={`${PORT_KIND_NAMES[item.kind]} ports`}
              icon={KIND_ICONS[item.kind]}
              note={item.note}
              isOpen={!folded.includes(item.kind)}
              onToggle={() => toggle(item.kind)}
            />
          ) : (
            <PortCard
              port={item.port}
              problems={problemsOnPort(problems, item.port)}
              canEdit={canEdit}
            />
          )
        }
        ListHeaderComponent={
          <ControllerSummary show={show} controller={controller} problems={problems}>
            {isCramped && <BarText>{actions}</BarText>}
          </ControllerSummary>
        }
        ListEmptyComponent={
          hasWiring ? (
            <EmptyState icon="git-commit-outline" title="xLights reports no ports here." />
          ) : (
            <Waiting what="its ports" failure={failures.portMap.get(name)} />
          )
        }
      />
    </Screen>
  );
}
