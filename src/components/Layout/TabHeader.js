import HeaderBar from './HeaderBar';
import HeaderFrame from './HeaderFrame';

const TabHeader = ({title, subtitle, actions, children}) => (
  <HeaderFrame>
    <HeaderBar title={title} titleVariant="title" subtitle={subtitle} actions={actions} />
    {children}
  </HeaderFrame>
);

export default TabHeader;
