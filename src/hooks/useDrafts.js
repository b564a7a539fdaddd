import { useSelector } from 'react-redux';

export function useDrafts() {
  return useSelector(state => state.drafts);
}
