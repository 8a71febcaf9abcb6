category: history
era: division
year: 1962
linkedPlaceIds: [glienicke-bridge, checkpoint-charlie]
images: [glienicke-bridge.svg, checkpoint-charlie.svg]
sourceName: Time
sourceUrl: https://content.time.com/time/subscriber/article/0,33009,829027,00.html
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q694708
publishedAt: 2027-01-10
