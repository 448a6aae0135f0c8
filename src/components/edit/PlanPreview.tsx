import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { portKey, portTitle, stringAndRemote } from '@/services/wiring/labels';
import type { PortPreview } from '@/services/wiring/preview';
import { dotted } from '@/utils/text';
import { CableLink, Socket } from '../Cable';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Text } from '../Text';

interface Props {
  title: string;
  ports: PortPreview[];
  moved: string;
}

/** The cables that a move touches, as they will be. */
const Preview = ({ title, ports, moved }: Props): ReactElement => (
  <Section title={title} icon="eye-outline">
    {ports.map((port) => (
      <View
        key={`${port.controllerName} ${portKey(port)}`}
        testID={`preview ${port.controllerName} ${portKey(port)}`}
        className="gap-1"
      >
        <View>
          <Socket
            number={port.number}
            title={portTitle(port)}
            note={dotted(port.controllerName, port.models.length === 0 && 'Unused')}
            isUsed={port.models.length > 0}
          />
          {port.models.map((entry, index) => {
            const note = dotted(
              stringAndRemote(entry),
              entry.dmxChannel !== null && `DMX ${entry.dmxChannel}`,
            );
            const isMoved = entry.modelName === moved;
            return (
              <CableLink
                key={index}
                position={index + 1}
                isLast={index === port.models.length - 1}
                look={isMoved ? 'moved' : 'lit'}
              >
                <View className="flex-1">
                  <Text variant={isMoved ? 'heading' : 'body'} color={isMoved ? 'accent' : 'ink'}>
                    {entry.modelName}
                  </Text>
                  {note !== '' && (
                    <Text variant="caption" color="quiet">
                      {note}
                    </Text>
                  )}
                </View>
              </CableLink>
            );
          })}
        </View>
        {port.warnings.length > 0 && <Notice tone="warn" lines={port.warnings} />}
      </View>
    ))}
  </Section>
);

export const PlanPreview = memo(Preview);
