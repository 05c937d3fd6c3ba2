import openApi from '../../../../server/openapi.json';
import { entityTypes, getEntity } from './entityTypes';

const { schemas } = openApi.components;

function getServerSchema(entityType) {
  return schemas[`${entityType[0].toUpperCase()}${entityType.slice(1)}Fields`];
}

test('has the entity types of the server', () => {
  expect(entityTypes.toSorted()).toEqual(schemas.EntityType.enum.toSorted());
});

describe.each(entityTypes)('%s', (entityType) => {
  const { writableFields, columns } = getEntity(entityType);

  test('writes the fields that the server accepts', () => {
    const serverFields = Object.keys(getServerSchema(entityType).properties);

    expect(writableFields.toSorted()).toEqual(serverFields.toSorted());
  });

  // A creating change omits default values, and the server then omits the row from its response.
  test('has the defaults of the server', () => {
    const { properties } = getServerSchema(entityType);

    expect(writableFields.map((field) => [field, columns[field].default ?? null])).toEqual(
      writableFields.map((field) => [field, properties[field]?.default ?? null]),
    );
  });
});
