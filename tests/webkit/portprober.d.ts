declare module 'selenium-webdriver/net/portprober' {
  export function findFreePort(): Promise<number>;
}
