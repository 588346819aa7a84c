import { z } from 'zod';

export const approvalCountsSchema = z
  .object({ leaveRequestCount: z.number(), reservationCount: z.number(), totalCount: z.number() })
  .meta({ id: 'ApprovalCounts' });

export type ApprovalCounts = z.output<typeof approvalCountsSchema>;
