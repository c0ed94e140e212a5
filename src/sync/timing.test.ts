import { getRetryDelay } from './timing';

afterEach(() => jest.restoreAllMocks());

it('doubles the retry delay up to a minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect([1, 2, 3, 7, 2000].map(getRetryDelay)).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

it('shortens a retry delay at random, by up to a half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getRetryDelay(3)).toBe(2000);
});
