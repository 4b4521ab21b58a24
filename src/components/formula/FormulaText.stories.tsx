import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import FormulaText from './FormulaText';

const meta = {
  component: FormulaText,
  args: { children: 'Neither of the answers is correct.' },
} satisfies Meta<typeof FormulaText>;

export default meta;

type Story = StoryObj<typeof meta>;

export const PlainText: Story = {};

export const Inline: Story = { args: { children: 'Solve $2x^2 - 5x - 3 = 0$ by factoring.' } };

export const Display: Story = {
  args: { children: 'Evaluate $$\\int_0^1 \\frac{x}{1 + x^2}\\,dx$$' },
};

export const Chinese: Story = { args: { children: '求函数 $f(x) = x^2 - 4x + 3$ 的最小值。' } };

export const InvalidFormula: Story = { args: { children: 'Simplify $\\frac{1}{$ first.' } };
