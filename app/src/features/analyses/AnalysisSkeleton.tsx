import { radii, Skeleton } from '../../ui/index.ts'

export function AnalysisSkeleton() {
  return (
    <>
      <Skeleton height={254} radius={radii.hero} />
      <Skeleton height={22} width={120} />
      <Skeleton height={180} radius={radii.panel} />
    </>
  )
}
