import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import TextField from './TextField';

const meta = {
  component: TextField,
  args: { label: 'Notes', placeholder: 'What will you do differently?' },
} satisfies Meta<typeof TextField>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {};

export const Filled: Story = { args: { defaultValue: 'Check the signs.' } };

export const Focused: Story = { args: { autoFocus: true } };

export const Invalid: Story = {
  args: { label: 'Name', defaultValue: 'Math', error: 'You already have a subject with this name' },
};
