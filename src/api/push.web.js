// A browser gets no pushes, so its alerts stay in the app, as on a phone where permission was denied.

const nothing = async () => {}

export const isPermitted = async () => false

export {
  nothing as askPermission,
  nothing as closeDevice,
  nothing as handleNotificationEvent,
  nothing as listen,
  nothing as openDevice,
  nothing as readOpeningTap,
  nothing as show,
  nothing as withdraw,
  nothing as withdrawAll,
}
