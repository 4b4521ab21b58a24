import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import ChoiceSheet from './ChoiceSheet';

const meta = { component: ChoiceSheet, args: { onSelect: fn(), onClose: fn() } } satisfies Meta<
  typeof ChoiceSheet
>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Open: Story = {
  args: {
    isOpen: true,
    title: 'Sort by',
    choices: [
      { id: 'newest', name: 'Newest' },
      { id: 'nextReview', name: 'Next review' },
    ],
    selectedId: 'newest',
  },
};
