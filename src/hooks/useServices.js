import {useContext} from 'react';
import {ServicesContext} from '~providers/contexts';

const useServices = () => useContext(ServicesContext);

export default useServices;
