import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import StatusMessage from './StatusMessage';

const meta = { component: StatusMessage } satisfies Meta<typeof StatusMessage>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Idle: Story = {
  args: {
    mood: 'idle',
    title: 'Your notebook is locked',
    message: 'Use Face ID or your passcode to open it.',
  },
};

export const Failure: Story = {
  args: { mood: 'error', title: 'Something went wrong', message: 'Your notebook is safe.' },
};
