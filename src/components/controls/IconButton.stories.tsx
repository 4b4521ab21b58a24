import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { fn } from 'storybook/test';

import IconButton from './IconButton';

const meta = {
  component: IconButton,
  args: { icon: SlidersHorizontal, label: 'Filters', onPress: fn() },
} satisfies Meta<typeof IconButton>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Raised: Story = {};

export const Plain: Story = { args: { variant: 'plain' } };

export const Active: Story = { args: { variant: 'active' } };

export const Disabled: Story = { args: { isDisabled: true } };
