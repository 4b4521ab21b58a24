import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Bell from 'lucide-react-native/icons/bell';
import { fn } from 'storybook/test';

import RowGroup from '../layout/RowGroup';
import ListRow from './ListRow';

const meta = {
  component: ListRow,
  args: { icon: Bell, title: 'Daily reminder', onPress: fn() },
  decorators: [
    (Story) => (
      <RowGroup>
        <Story />
      </RowGroup>
    ),
  ],
} satisfies Meta<typeof ListRow>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const WithValue: Story = { args: { value: '19:30' } };

export const WithWarning: Story = {
  args: { iconTone: 'warning', subtitle: 'Notifications off', subtitleColor: 'warning' },
};
