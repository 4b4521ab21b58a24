import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import ConfirmSheet from './ConfirmSheet';

const meta = {
  component: ConfirmSheet,
  args: {
    isOpen: true,
    title: 'Delete Midterm?',
    message: 'The tag comes off 12 mistakes. Nothing else changes.',
    confirmButton: { label: 'Delete', onPress: fn() },
    onClose: fn(),
  },
} satisfies Meta<typeof ConfirmSheet>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Open: Story = {};

export const Pending: Story = {
  args: { confirmButton: { ...meta.args.confirmButton, isLoading: true } },
};
