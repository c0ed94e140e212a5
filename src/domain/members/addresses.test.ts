import { splitAddresses } from './addresses';

it.each([
  ['a@x.es, b@x.es;c@x.es\nd@x.es e@x.es', ['a@x.es', 'b@x.es', 'c@x.es', 'd@x.es', 'e@x.es']],
  ['Ana@Example.com, ana@example.com', ['ana@example.com']],
  ['Ana Ruiz <ana@x.es>, "Mora, Luis" <luis@x.es>', ['ana@x.es', 'luis@x.es']],
  ['ana@x.es, luis', ['ana@x.es', 'luis']],
  [' , ', []],
])('splits %j', (text, expectedAddresses) => {
  expect(splitAddresses(text)).toEqual(expectedAddresses);
});
