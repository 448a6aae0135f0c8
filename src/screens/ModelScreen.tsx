import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Facts } from '@/components/Facts';
import { LinkRow } from '@/components/LinkRow';
import { HoldersSection } from '@/components/models/HoldersSection';
import { PropertiesSection } from '@/components/models/PropertiesSection';
import { WiringSection } from '@/components/models/WiringSection';
import { Screen } from '@/components/Screen';
import { Page } from '@/components/Scroller';
import { Section } from '@/components/Section';
import { ProblemNotices } from '@/components/status/ProblemNotices';
import { VersionNotice } from '@/components/status/VersionNotice';
import { Waiting } from '@/components/status/Waiting';
import { useDesktopVersion, useSupport } from '@/hooks/useLink';
import { useSnapshot } from '@/hooks/useSnapshot';
import { useVisit, useWatched } from '@/hooks/useVisit';
import { type ScreenProps, useRoutes } from '@/navigation/routes';
import { problemsOf } from '@/services/session/problems';
import { failureFor, type Snapshot } from '@/services/session/snapshot';
import { visitModel } from '@/services/session/visits';
import { findController } from '@/services/wiring/channels';
import { factsOf } from '@/services/wiring/modelFacts';
import type { Model } from '@/types/show';

function Details({ snapshot, model }: { snapshot: Snapshot; model: Model }): ReactElement {
  const navigation = useRoutes();
  const facts = factsOf(snapshot.show, model);
  const { universe, controllerName, origin } = facts;
  const problems = problemsOf(snapshot, findController(snapshot.show, controllerName));
  const awaitsPortMap =
    controllerName !== null && !snapshot.show.portMaps.has(controllerName) && !snapshot.isComplete;
  const unknown = awaitsPortMap ? 'Not read yet' : null;
  return (
    <>
      <ProblemNotices problems={problems.filter(({ models }) => models.includes(model.name))} />
      <WiringSection model={model} facts={facts} />
      <Section title="Model" icon="bulb-outline">
        <Facts
          facts={[
            ['Absolute start', facts.absoluteStart ?? unknown],
            ['Channel count', facts.channelCount ?? unknown],
            ['Pixel count', facts.pixelCount ?? unknown],
            ['Type', model.type],
            ['String type', model.stringType],
            ['Layout group', model.layoutGroup],
            ['Universe', universe ? `${universe.number}, channel ${universe.channel}` : unknown],
            ['Start channel', model.startChannel],
          ]}
        />
        {origin && (
          <LinkRow
            icon="link-outline"
            title={origin.name}
            note="Its start channel leads here"
            onPress={() => navigation.push(origin.kind, { name: origin.name })}
          />
        )}
      </Section>
      <HoldersSection snapshot={snapshot} name={model.name} />
      <PropertiesSection extra={model.extra} />
    </>
  );
}

export function ModelScreen({ navigation, route }: ScreenProps<'Model'>): ReactElement {
  const { name } = route.params;
  const snapshot = useSnapshot();
  const refresh = useVisit(visitModel, name);
  useWatched('model', name);
  const version = useDesktopVersion();
  const canEdit = useSupport() === 'full';
  const model = snapshot.show.models.get(name);
  return (
    <Screen
      title={name}
      onBack={navigation.goBack}
      refresh={refresh}
      footer={
        model &&
        canEdit && (
          <Button
            label="Edit"
            icon="swap-horizontal"
            kind="primary"
            onPress={() => navigation.navigate('ModelEdit', { name })}
          />
        )
      }
    >
      <Page refresh={refresh}>
        <VersionNotice version={version} />
        {model ? (
          <Details snapshot={snapshot} model={model} />
        ) : (
          <Waiting what="the model" failure={failureFor(snapshot, 'model', name)} />
        )}
      </Page>
    </Screen>
  );
}
