// Each switch sets `property` of one fake service to `on` or `off`.
const SWITCHES = [
  {label: 'Offline', service: 'network', property: 'isConnected', on: false, off: true},
  {label: 'Subscription expired', service: 'billing', property: 'isExpired', on: true, off: false},
  {label: 'Billing fails', service: 'billing', property: 'outcome', on: 'failed', off: 'completed'},
  {
    label: 'Notifications denied',
    service: 'notifications',
    property: 'permission',
    on: 'denied',
    off: 'granted',
  },
  {label: 'Sending fails', service: 'sharing', property: 'outcome', on: 'failed', off: 'completed'},
  {label: 'Storage fails', service: 'storage', property: 'fault', on: {type: 'fail'}, off: null},
];

const FakeSwitches = ({services, onChange}) => {
  const setFake = (service, property, value) => {
    services[service][property] = value;
    // The app learns of such changes when it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
    onChange();
  };

  return SWITCHES.map(({label, service, property, on, off}) => (
    <label key={label}>
      <input
        type="checkbox"
        checked={services[service][property] === on}
        onChange={event => setFake(service, property, event.target.checked ? on : off)}
      />
      {label}
    </label>
  ));
};

export default FakeSwitches;
