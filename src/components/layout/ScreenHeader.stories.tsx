import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import ScreenHeader from './ScreenHeader';

const meta = { component: ScreenHeader, args: { title: 'Export' } } satisfies Meta<
  typeof ScreenHeader
>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const LongTitle: Story = {
  args: { title: 'static equilibrium of rigid bodies under several forces and their torques' },
};
