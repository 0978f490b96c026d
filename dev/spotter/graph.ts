import { onnx } from 'onnx-proto';

const { FLOAT, INT64 } = onnx.TensorProto.DataType;
const { INT, INTS } = onnx.AttributeProto.AttributeType;

export type Graph = ReturnType<typeof createGraph>;

/** Builds an ONNX model. Each method returns the name of the value that it adds. */
export function createGraph() {
  const node: onnx.INodeProto[] = [];
  const initializer: onnx.ITensorProto[] = [];
  const constant = (tensor: onnx.ITensorProto) => {
    const name = `c${initializer.length}`;
    initializer.push({ ...tensor, name });
    return name;
  };
  const declared = (name: string) => ({ name, type: { tensorType: { elemType: FLOAT } } });

  return {
    floats: (values: number[], dims = [values.length]) => constant({ dataType: FLOAT, dims, floatData: values }),
    integers: (values: number[]) => constant({ dataType: INT64, dims: [values.length], int64Data: values }),
    node(opType: string, input: string[], attributes: Record<string, number | number[]> = {}) {
      const output = `v${node.length}`;
      const attribute = Object.entries(attributes).map(([name, value]) =>
        Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value },
      );
      node.push({ opType, input, output: [output], attribute });
      return output;
    },
    encode(inputs: string[], outputs: string[]) {
      const graph = { name: 'spotter', node, initializer, input: inputs.map(declared), output: outputs.map(declared) };
      return onnx.ModelProto.encode({ irVersion: 8, opsetImport: [{ version: 17 }], graph }).finish();
    },
  };
}
