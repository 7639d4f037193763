import {useState} from 'react';

const DEFAULT_CRITERIA = {filter: 'all', query: '', isSearching: false};

/** A search starts over every status, so that a forgotten filter hides no result. */
const useListCriteria = () => {
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);

  return {
    ...criteria,
    setFilter: filter => setCriteria(current => ({...current, filter})),
    setQuery: query => setCriteria(current => ({...current, query})),
    openSearch: () => setCriteria({...DEFAULT_CRITERIA, isSearching: true}),
    resetCriteria: () => setCriteria(DEFAULT_CRITERIA),
  };
};

export default useListCriteria;
