import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Cloud from 'lucide-react-native/icons/cloud';
import { fn } from 'storybook/test';

import RowGroup from '../layout/RowGroup';
import RadioRow from './RadioRow';

const meta = {
  component: RadioRow,
  args: { icon: Cloud, title: 'iCloud', isSelected: false, onSelect: fn() },
  decorators: [
    (Story) => (
      <RowGroup>
        <Story />
      </RowGroup>
    ),
  ],
} satisfies Meta<typeof RadioRow>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Unselected: Story = {};

export const Selected: Story = { args: { isSelected: true } };
