import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import Mascot from './Mascot';

const meta = { component: Mascot } satisfies Meta<typeof Mascot>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Success: Story = { args: { mood: 'success' } };

export const Idle: Story = { args: { mood: 'idle' } };

export const Failure: Story = { args: { mood: 'error' } };
