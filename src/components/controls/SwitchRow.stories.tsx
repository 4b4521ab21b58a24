import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { fn } from 'storybook/test';

import RowGroup from '../layout/RowGroup';
import SwitchRow from './SwitchRow';

const meta = {
  component: SwitchRow,
  args: { icon: ScanFace, title: 'Face ID lock', isOn: false, onToggle: fn() },
  decorators: [
    (Story) => (
      <RowGroup>
        <Story />
      </RowGroup>
    ),
  ],
} satisfies Meta<typeof SwitchRow>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Off: Story = {};

export const On: Story = { args: { isOn: true } };

export const Disabled: Story = {
  args: { isDisabled: true, subtitle: 'Set a device passcode to use the lock.' },
};
