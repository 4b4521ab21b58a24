import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import Award from 'lucide-react-native/icons/award';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { fn } from 'storybook/test';

import Button from './Button';

const meta = { component: Button, args: { label: 'Save', onPress: fn() } } satisfies Meta<
  typeof Button
>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Primary: Story = {};

export const Secondary: Story = {
  args: { label: 'Analyze with AI', variant: 'secondary', icon: Sparkles },
};

export const Neutral: Story = { args: { label: 'Cancel', variant: 'neutral' } };

export const Positive: Story = {
  args: { label: 'Mark mastered', variant: 'positive', icon: Award },
};

export const Destructive: Story = { args: { label: 'Delete', variant: 'destructive' } };

export const Loading: Story = { args: { isLoading: true } };

export const Disabled: Story = { args: { isDisabled: true } };
