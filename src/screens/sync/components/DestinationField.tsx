import Cloud from 'lucide-react-native/icons/cloud';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { useServices } from '../../../app/core/servicesContext';
import Field from '../../../components/controls/Field';
import RadioRow from '../../../components/controls/RadioRow';
import RowGroup from '../../../components/layout/RowGroup';
import { DESTINATION_NAMES } from '../../../components/sync/syncDescriptions';
import type { SyncDestination } from '../../../domain/account/syncTarget';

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
          <RadioRow
            key={destination}
            {...DESTINATION_DETAILS[destination]}
            title={DESTINATION_NAMES[destination].label}
            isSelected={destination === selectedDestination}
            onSelect={() => onSelect(destination)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
