import type { Plan } from '../../lib/plan/schema';
import type { MenuItem } from '../../ui/MenuSheet';

export function useExportMenuItems(_plan: Plan): MenuItem[] {
  return [];
}
