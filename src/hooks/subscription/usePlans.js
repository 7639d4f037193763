import {useCallback, useEffect, useState} from 'react';
import useServices from '~hooks/useServices';

const LOADING_STATE = {isLoading: true, plans: [], errorCode: null};

/** Loads the store's plans. `errorCode` is null or the code of the billing error. */
const usePlans = () => {
  const {billing} = useServices();
  const [state, setState] = useState(LOADING_STATE);

  const loadPlans = useCallback(async () => {
    setState(LOADING_STATE);
    try {
      setState({isLoading: false, plans: await billing.getPlans(), errorCode: null});
    } catch (error) {
      setState({isLoading: false, plans: [], errorCode: error.code ?? 'failed'});
    }
  }, [billing]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  return {...state, loadPlans};
};

export default usePlans;
