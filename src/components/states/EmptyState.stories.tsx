import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import EmptyState from './EmptyState';

const meta = {
  component: EmptyState,
  args: { message: 'No mistakes yet — tap + to capture one.' },
} satisfies Meta<typeof EmptyState>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const WithHint: Story = {
  args: { hint: 'Snap a wrong answer. It comes back just before you would forget it.' },
};

export const Idle: Story = {
  args: { mood: 'idle', message: 'Nothing due — next review on Mar 12.' },
};
