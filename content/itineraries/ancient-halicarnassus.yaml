order: 1
title:
  en: Ancient Halicarnassus
  de: Das antike Halikarnassos
  tr: Antik Halikarnassos
  ru: Древний Галикарнас
  zh-Hans: 哈利卡纳苏斯古城漫步
description:
  en: >-
    Enter the ancient city by its western gate, take in the harbour from the theatre, then walk down to what is left of the Mausoleum. Save two hours for the castle, where many of the tomb’s stones ended up. Start early to have the climb behind you before the heat, and avoid Monday, when the Mausoleum may be closed. You finish on the harbour in time for lunch, about half an hour’s walk from the gate.
  de: >-
    Betreten Sie die antike Stadt durch ihr Westtor, blicken Sie vom Theater auf den Hafen und gehen Sie dann hinunter zu den Resten des Mausoleums. Zwei Stunden gehören der Burg, in der viele Steine des Grabmals verbaut sind. Starten Sie früh, damit der Anstieg vor der Hitze geschafft ist, und meiden Sie den Montag, an dem das Mausoleum geschlossen sein kann. Zur Mittagszeit sind Sie am Hafen, etwa eine halbe Stunde zu Fuß vom Tor entfernt.
  tr: >-
    Antik kente batı kapısından girin, tiyatrodan limanı seyredin, ardından Mozole’nin kalıntılarına inin. Anıt mezarın pek çok taşını duvarlarında barındıran kaleye iki saat ayırın. Yokuşu sıcak bastırmadan çıkmak için erken başlayın; Mozole kapalı olabileceğinden pazartesiyi seçmeyin. Yürüyüş öğle yemeği vaktinde limanda biter; kapıya dönüş yaya yaklaşık yarım saattir.
  ru: >-
    Войдите в древний город через западные ворота, посмотрите на гавань из театра и спуститесь к руинам Мавзолея. Два часа оставьте на замок, в стены которого легли многие камни гробницы. Выходите пораньше, чтобы одолеть подъём до жары, и не выбирайте понедельник: Мавзолей может быть закрыт. К обеду вы окажетесь в гавани, примерно в получасе ходьбы от ворот.
  zh-Hans: >-
    从西门进入古城，在古剧场俯瞰港口，再下坡前往摩索拉斯陵墓遗址。给城堡留出两小时，陵墓的许多石料就砌在它的墙里。建议早些出发，趁天热之前走完上坡路；陵墓周一可能闭馆，最好避开。午餐时分在港口结束行程，步行回城门约需半小时。
picture: route-ancient-halicarnassus
startAreaId: bodrum-town
startTime: '08:45'
mode: walk
stops:
  - placeId: myndos-gate
    visitMinutes: 20
  - placeId: ancient-theatre
    visitMinutes: 25
  - placeId: mausoleum
    visitMinutes: 35
  - placeId: bodrum-castle
    visitMinutes: 120
