import Bowser from 'bowser';

/** The phone app adds this to its web view's user agent. */
const PHONE_APP = 'CampusPortal';

/** Such as "Firefox on Windows". It is only what the device says of itself. */
export function describeDevice(userAgent: string): { name: string; handheld: boolean } {
  const { browser, os, platform } = Bowser.parse(userAgent || 'unknown');
  const program = userAgent.includes(PHONE_APP) ? 'Portal app' : browser.name;
  const system = platform.vendor === 'Apple' && os.name === 'iOS' ? (platform.model ?? os.name) : os.name;
  return {
    name: system ? `${program || 'Browser'} on ${system}` : 'Unknown device',
    handheld: platform.type === 'mobile' || platform.type === 'tablet',
  };
}
