import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { fn } from 'storybook/test';

import Row from '../layout/Row';
import Chip from './Chip';

const meta = {
  component: Chip,
  args: { label: 'Math', onPress: fn() },
  decorators: [
    (Story) => (
      <Row>
        <Story />
      </Row>
    ),
  ],
} satisfies Meta<typeof Chip>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Unselected: Story = {};

export const Selected: Story = { args: { role: 'radio', isSelected: true } };

export const WithDot: Story = { args: { dotColor: '#5E82FF' } };

export const WithIcon: Story = { args: { label: 'Add tag', icon: Plus } };

export const Removable: Story = { args: { role: 'checkbox', isSelected: true, trailingIcon: X } };

export const LongLabel: Story = { args: { label: 'Advanced Placement Physics C: Mechanics' } };
