import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import AnalysisContent from './AnalysisContent';

const meta = { component: AnalysisContent } satisfies Meta<typeof AnalysisContent>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Done: Story = {
  args: {
    analysis: {
      cause: 'The signs in the two factors were swapped, which gives $+5x$ instead of $-5x$.',
      solutionSteps: ['Split the middle term: $-6x + x$', 'Factor: $(2x + 1)(x - 3) = 0$'],
      knowledgePoints: ['factoring', 'quadratic equations'],
      suggestion: 'Factor three more and expand each one.',
      model: 'sample',
      createdAt: 0,
    },
  },
};
