export const GRADES = ['Bronze', 'Silver', 'Gold', 'Platinum', 'Diamond'] as const
export type Grade = (typeof GRADES)[number]

export const MIN_SCORE_BY_GRADE: Record<Grade, number> = { Bronze: 0, Silver: 40, Gold: 60, Platinum: 75, Diamond: 90 }

export function getGrade(score: number): Grade {
  return GRADES.findLast((grade) => score >= MIN_SCORE_BY_GRADE[grade]) ?? 'Bronze'
}
