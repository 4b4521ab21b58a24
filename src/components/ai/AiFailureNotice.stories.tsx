import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import AiFailureNotice from './AiFailureNotice';

const meta = {
  component: AiFailureNotice,
  args: { kind: 'analysis', failure: 'failed', onRetry: fn() },
} satisfies Meta<typeof AiFailureNotice>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Failed: Story = {};

export const Offline: Story = { args: { failure: 'offline' } };

export const Timeout: Story = { args: { failure: 'timeout' } };

export const Unreachable: Story = { args: { failure: 'unreachable' } };

export const DailyLimit: Story = { args: { failure: 'dailyLimit' } };
