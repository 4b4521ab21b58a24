import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import ProgressBar from './ProgressBar';

const meta = {
  component: ProgressBar,
  args: { label: 'Cards answered', fraction: 0.4 },
} satisfies Meta<typeof ProgressBar>;

export default meta;

type Story = StoryObj<typeof meta>;

export const InProgress: Story = {};

export const Empty: Story = { args: { fraction: 0 } };

export const Complete: Story = { args: { fraction: 1 } };
