import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import AnalysisProgress from './AnalysisProgress';

const meta = { component: AnalysisProgress } satisfies Meta<typeof AnalysisProgress>;

export default meta;

type Story = StoryObj<typeof meta>;

export const Pending: Story = {};
