import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import TextButton from './TextButton';

const meta = { component: TextButton, args: { label: 'Restore', onPress: fn() } } satisfies Meta<
  typeof TextButton
>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};

export const Destructive: Story = { args: { label: 'Delete subject', color: 'negative' } };

export const Disabled: Story = { args: { isDisabled: true } };
