/** The part of the package that we use. It ships no types. */
declare module '@mapnik/mapnik' {
  type Callback<Result> = (error: Error | null, result: Result) => void;

  namespace mapnik {
    function register_default_input_plugins(): void;
    function register_fonts(directory: string, options: { recurse: boolean }): boolean;

    const Logger: { NONE: number; setSeverity(severity: number): void };

    class Datasource {
      constructor(parameters: Record<string, string | number>);
      describe(): object;
    }

    class Layer {
      constructor(name: string, srs: string);
      styles: string[];
      datasource: Datasource;
    }

    interface ImageView {
      isSolidSync(): boolean;
      getPixel(x: number, y: number): number;
      /** Its synchronous variant encodes the whole image instead of the view. */
      encode(format: string, callback: Callback<Buffer>): void;
    }

    class Image {
      constructor(width: number, height: number);
      view(x: number, y: number, width: number, height: number): ImageView;
    }

    class Map {
      constructor(width: number, height: number);
      bufferSize: number;
      extent: number[];
      resize(width: number, height: number): void;
      fromStringSync(xml: string, options: { strict: boolean }): void;
      add_layer(layer: Layer): void;
      render(image: Image, options: { scale: number }, callback: Callback<Image>): void;
    }
  }

  export default mapnik;
}
