import { useWorkspace } from './useWorkspace';

export function useActions() {
  return useWorkspace().actions;
}
