import { useSelector } from 'react-redux';

export function useDraft(id) {
  return useSelector(state => state.drafts.find(draft => draft.id === id));
}
