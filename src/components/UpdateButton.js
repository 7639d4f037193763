import useLinks from '~hooks/ui/useLinks';
import useServices from '~hooks/useServices';
import {Button} from './Common';

const UpdateButton = ({variant}) => {
  const {updateUrl} = useServices().config;
  const {openUrl} = useLinks();

  return <Button label="Get the update" variant={variant} onPress={() => openUrl(updateUrl)} />;
};

export default UpdateButton;
