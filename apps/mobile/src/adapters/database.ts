export { openSqlConnection as openDatabase } from './sqlConnection';
