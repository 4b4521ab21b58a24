import type { SampleMistake } from './sampleMistake';

const LONG_MISTAKE: SampleMistake = {
  problemText:
    'A uniform ladder of length 6.5 m and mass 18 kg leans against a frictionless wall at 62° to the floor. A painter of mass 74 kg climbs it, carrying a 5 kg bucket. Given that $\\mu_s N = \\frac{m_1 g \\frac{L}{2}\\cos\\theta + (m_2 + m_3) g d \\cos\\theta}{L \\sin\\theta}$, how far up can the painter climb before the ladder slips? State every assumption, and give your answer to two significant figures.',
  wrongAnswer:
    'All the way to the top, because the wall is frictionless and so exerts no force on the ladder.',
  correctAnswer:
    '$d = \\frac{\\mu_s (m_1 + m_2 + m_3) L \\tan\\theta - \\frac{1}{2} m_1 L}{m_2 + m_3} \\approx 5.3\\ \\text{m}$, measured along the ladder from the floor.',
  errorType: 'calculation',
  tagNames: ['Rotational equilibrium, part 2', 'Mock examination (spring term)', 'Statics'],
  notes:
    'Take torques about the foot. Worked example: https://example.com/physics/statics/ladder_against_a_frictionless_wall_with_a_painter',
  ratings: ['forgot', 'hard', 'forgot', 'good'],
  dueInDays: -128,
  analysis: {
    cause:
      'A frictionless wall still pushes horizontally on the ladder, and only friction at the floor balances that force.',
    solutionSteps: [
      'Balance the vertical forces: $N = (m_1 + m_2 + m_3) g$.',
      'Take torques about the foot of the ladder, so that both unknown forces at the floor drop out.',
    ],
    knowledgePoints: ['static equilibrium of rigid bodies under several forces', 'torque'],
    suggestion:
      'Draw the free-body diagram for three more ladder problems before writing any equation.',
  },
};

const CJK_MISTAKE: SampleMistake = {
  problemText:
    '已知二次函数 $f(x) = x^2 - 4x + 3$，求它在区间 $[0, 5]$ 上的最大值和最小值，并写出取得最值时自变量的值。',
  wrongAnswer: '最小值是 3',
  correctAnswer: '最小值 −1，最大值 8',
  errorType: 'concept',
  tagNames: ['二次函数', '期末テスト', '오답 노트'],
  notes: '先判断对称轴是否在区间内，再比较端点的函数值。',
  ratings: ['hard'],
  dueInDays: 0,
  analysis: {
    cause: '只比较了区间端点，忽略了顶点 $x = 2$ 也在区间内。',
    solutionSteps: ['配方得 $f(x) = (x - 2)^2 - 1$。', '比较 $f(0)$、$f(2)$ 和 $f(5)$。'],
    knowledgePoints: ['二次函数在闭区间上的最值', '配方法'],
    suggestion: '再做三道对称轴在区间内的最值题。',
  },
};

/** Names at their length limits, wide formulas, an unbreakable word and CJK text. */
export const LONG_TEXT_SAMPLES_BY_SUBJECT = {
  'Advanced Placement Physics C: Mechanics': [LONG_MISTAKE],
  高等数学: [CJK_MISTAKE],
};
