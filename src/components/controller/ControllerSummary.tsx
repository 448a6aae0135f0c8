import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useDesktopVersion } from '@/hooks/useLink';
import { universesOf } from '@/services/wiring/channels';
import type { Problem } from '@/services/wiring/checks';
import { channelRange, hardwareName, portName } from '@/services/wiring/labels';
import type { Controller, Show } from '@/types/show';
import { unique } from '@/utils/collections';
import { listOf } from '@/utils/text';
import { type Fact, Facts } from '../Facts';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { ProblemNotices } from '../status/ProblemNotices';
import { VersionNotice } from '../status/VersionNotice';
import { Text } from '../Text';
import { ActiveBadge } from './ControllerBadges';
import { UploadBadges, UploadNotice } from './UploadStatus';

const yesOrNo = (value: boolean): string => (value ? 'Yes' : 'No');

function factsOf(show: Show, controller: Controller): Fact[] {
  const { ip, protocol, type, id, variant, autoLayout, managed, capabilities } = controller;
  return [
    ['IP address', ip || 'None'],
    ['Protocol', protocol],
    ['Channels', channelRange(controller) ?? 'None'],
    ['Type', type],
    ['ID', id],
    ['Universes / IDs', universesOf(show, controller.name).join(', ')],
    ['Auto layout', yesOrNo(autoLayout)],
    ['Managed', yesOrNo(managed)],
    ['Smart remotes', capabilities?.smartRemotes ?? null],
    ...(variant ? [['Variant', variant] satisfies Fact] : []),
  ];
}

interface Props {
  show: Show;
  controller: Controller;
  problems: Problem[];
}

/** Everything above a controller's ports. */
export function ControllerSummary({
  show,
  controller,
  problems,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const troubledPorts = unique(problems.flatMap(({ port }) => (port ? portName(port) : [])));
  return (
    <View className="gap-2 pb-2">
      {children}
      <VersionNotice version={useDesktopVersion()} />
      <UploadNotice controller={controller.name} />
      <Section title={hardwareName(controller)} icon="hardware-chip-outline">
        <View className="flex-row flex-wrap gap-1">
          <ActiveBadge controller={controller} />
          <UploadBadges controller={controller.name} />
        </View>
        {controller.description !== '' && <Text color="quiet">{controller.description}</Text>}
        <Facts facts={factsOf(show, controller)} />
      </Section>
      <ProblemNotices problems={problems.filter(({ port }) => port === null)} />
      {troubledPorts.length > 0 && (
        <Notice tone="warn" lines={[`Check ${listOf(troubledPorts)} below.`]} />
      )}
    </View>
  );
}
