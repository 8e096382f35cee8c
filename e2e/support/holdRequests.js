/** Keeps matching requests unanswered until the returned function is called. */
export async function holdRequests(page, urlPattern) {
  let releaseRequests;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, async (route) => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}
