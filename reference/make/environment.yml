name: gas-plant-reference
channels:
  - conda-forge
  - nodefaults
dependencies:
  - coolprop=7.1.0
  - jpype1=1.7.1
  - neqsim=3.24.0
  - numpy=2.5.4
  - openjdk=25.0.2
  - python=3.12.15
  - scipy=1.18.1
variables:
  # The problems are too small to gain from threads. NeqSim's bridge to Java needs native access.
  OPENBLAS_NUM_THREADS: '1'
  JAVA_TOOL_OPTIONS: -XX:+UseSerialGC -XX:ActiveProcessorCount=1 --enable-native-access=ALL-UNNAMED
