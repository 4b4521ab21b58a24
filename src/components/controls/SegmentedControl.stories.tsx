import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import SegmentedControl from './SegmentedControl';

const meta = {
  component: SegmentedControl,
  args: {
    label: 'Format',
    choices: [
      { id: 'pdf', name: 'PDF' },
      { id: 'markdown', name: 'Markdown' },
    ],
    selectedId: 'pdf',
    onSelect: fn(),
  },
} satisfies Meta<typeof SegmentedControl>;

export default meta;

type Story = StoryObj<typeof meta>;

export const FirstSelected: Story = {};

export const LastSelected: Story = { args: { selectedId: 'markdown' } };
