const PERMISSION_NAMES = ['photos', 'camera', 'notifications'] as const;

export default function DeviceControls() {
  const {preview} = window;
  return (
    <>
      <h2>Device</h2>
      <label>
        <input
          type="checkbox"
          checked={preview.isOffline()}
          onChange={event => preview.setOffline(event.target.checked)}
        />{' '}
        No network
      </label>
      {PERMISSION_NAMES.map(name => (
        <label key={name}>
          <input
            type="checkbox"
            checked={preview.getPermissions()[name] === 'denied'}
            onChange={event =>
              preview.setPermission(
                name,
                event.target.checked ? 'denied' : 'granted',
              )
            }
          />{' '}
          Deny {name}
        </label>
      ))}
      {preview.getDisplayedNotifications().map(({id, title}) => (
        <p key={id}>
          <button onClick={() => preview.pressNotification(id)}>
            Notification: {title}
          </button>
        </p>
      ))}
    </>
  );
}
