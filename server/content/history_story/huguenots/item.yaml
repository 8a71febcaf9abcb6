category: history
era: beginnings
year: 1685
linkedPlaceIds: [gendarmenmarkt]
images: [gendarmenmarkt.svg]
sourceName: Preußen-Chronik
sourceUrl: https://preussenchronik.de/episode_jsp/key=chronologie_001770.html
sources:
  - name: Hugenottenmuseum Berlin
    url: https://www.hugenottenmuseum-berlin.de/
publishedAt: 2027-01-10
