import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import Field from '../../../components/controls/Field';
import Touchable from '../../../components/controls/Touchable';
import Icon from '../../../components/Icon';
import RowContent from '../../../components/layout/RowContent';
import RowGroup from '../../../components/layout/RowGroup';
import { DESTINATION_NAMES } from '../../../components/sync/syncDescriptions';
import type { SyncDestination } from '../../../domain/syncTarget';

type DestinationFieldProps = {
  selectedDestination: SyncDestination;
  onSelect(destination: SyncDestination): void;
};

const DESTINATION_DETAILS = {
  iCloud: { icon: Cloud, subtitle: 'iPhone and iPad' },
  server: { icon: User, subtitle: 'iPhone, iPad and Android' },
};

export default function DestinationField({
  selectedDestination,
  onSelect,
}: DestinationFieldProps): ReactElement {
  const destinations: SyncDestination[] = useServices().iCloud ? ['iCloud', 'server'] : ['server'];

  return (
    <Field label="Sync through">
      <RowGroup>
        {destinations.map((destination) => (
          <Touchable
            key={destination}
            role="radio"
            aria-checked={destination === selectedDestination}
            onPress={() => onSelect(destination)}
          >
            <RowContent
              {...DESTINATION_DETAILS[destination]}
              title={DESTINATION_NAMES[destination].label}
              trailing={destination === selectedDestination && <Icon icon={Check} color="accent" />}
            />
          </Touchable>
        ))}
      </RowGroup>
    </Field>
  );
}
